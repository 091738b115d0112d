import { nodeRequire } from './nodeRequire';

// These are the real libraries. They are made of ES modules, so Node loads them in jest's place.
for (const name of ['pdfkit', 'fontkit']) jest.doMock(name, () => nodeRequire(name));
