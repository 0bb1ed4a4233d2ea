import { create } from 'zustand';

export const useSocketStore = create(() => ({ status: 'connecting' }));

/** 'connecting' at first, then 'connected', or 'reconnecting' after a drop or a failed attempt. */
export const useSocketStatus = () => useSocketStore(socket => socket.status);
