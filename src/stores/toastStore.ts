import { createStore, type StoreApi } from 'zustand';

export interface Toast {
  message: string;
  tone: 'success' | 'danger' | 'neutral';
}

interface ToastState {
  toast: Toast | null;
}

export function createToastStore(): StoreApi<ToastState> {
  return createStore<ToastState>(() => ({ toast: null }));
}
