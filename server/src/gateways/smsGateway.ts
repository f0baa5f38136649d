export interface SmsGateway {
  /** `to` is in E.164. */
  send(message: { to: string; text: string }): Promise<void>;
}

export function httpSmsGateway(url: string, token: string, timeLimit: number): SmsGateway {
  return {
    async send(message) {
      const response = await fetch(url, {
        method: 'POST',
        headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' },
        body: JSON.stringify(message),
        signal: AbortSignal.timeout(timeLimit),
      });
      await response.body?.cancel();
      if (!response.ok) throw new Error(`The SMS gateway answered ${response.status}`);
    },
  };
}
