import type { AppThunk } from './createStore';
import { request } from './request';

/** Shared by everyone who signs in here, so that the server sends a tablet only its present user's notices. */
const DEVICE_ID_KEY = 'tierwalk.device';

export const registerDevice =
  (): AppThunk =>
  async (dispatch, _getState, { storage, newId, push }) => {
    const deviceId = (await storage.getItem(DEVICE_ID_KEY)) ?? newId();
    await storage.setItem(DEVICE_ID_KEY, deviceId);
    await dispatch(request({ url: '/devices', method: 'POST', body: { deviceId } }));
    await push?.register(deviceId);
  };
