export interface CallChange {
  id: string;
  buyerWorkspaceId: string | null;
}

/** Carries word of committed changes from their writers to the sockets. */
export interface Live {
  callsChanged(changes: CallChange[]): void;
  onCallsChanged(listener: (changes: CallChange[]) => void): void;
}

export function createLive(): Live {
  const listeners: ((changes: CallChange[]) => void)[] = [];
  return {
    callsChanged: (changes) => listeners.forEach((listener) => listener(changes)),
    onCallsChanged: (listener) => listeners.push(listener),
  };
}
