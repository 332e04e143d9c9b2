export interface TokenVault {
  read(): Promise<string | null>;
  write(token: string): Promise<void>;
  clear(): Promise<void>;
  /** Calls back when another running copy of the app, which only a browser has, may have changed the token. */
  onChange?(listener: () => void): void;
}
