import { create } from 'zustand';

export const useConnection = create(() => ({ online: true }));

/** False while the server cannot be reached. */
export function useOnline(): boolean {
  return useConnection((state) => state.online);
}
