export interface StoragePort {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, text: string): Promise<void>;
}
