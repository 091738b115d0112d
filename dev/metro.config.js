// NativeWind takes the working folder for the project's. From any other, a phone's bundle gets no styles.
process.chdir(__dirname);

module.exports = require('../metro.shared').createMetroConfig(__dirname);
