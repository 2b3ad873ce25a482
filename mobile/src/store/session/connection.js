import { createSlice } from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  // `socket` is idle, connecting, live, down or refused. `reachable` is what HTTP last found.
  initialState: { socket: 'idle', reachable: true, inFront: true },
  reducers: {
    connectionChanged: (state, { payload }) => void Object.assign(state, payload),
  },
});

export const { connectionChanged } = connectionSlice.actions;

export const selectOffline = ({ connection }) =>
  !connection.reachable || connection.socket === 'down';
