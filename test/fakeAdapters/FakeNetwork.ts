import type { Network } from '@/adapters/network';

export class FakeNetwork implements Network {
  private readonly listeners = new Set<(isConnected: boolean) => void>();
  private isConnected = true;

  subscribe(listener: (isConnected: boolean) => void): () => void {
    this.listeners.add(listener);
    listener(this.isConnected);
    return () => this.listeners.delete(listener);
  }

  setConnected(isConnected: boolean): void {
    this.isConnected = isConnected;
    this.listeners.forEach((listener) => listener(isConnected));
  }
}
