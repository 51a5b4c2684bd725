import { useState } from 'react';
import { isRefusal } from '../../../domain/refusals';

export interface PasswordPrompt {
  onConfirmed(): void;
  onClose(): void;
}

/** Repeats a request after the password, if the server asks for that. */
export function usePasswordGate() {
  const [prompt, setPrompt] = useState<PasswordPrompt | null>(null);

  async function askForPassword(): Promise<boolean> {
    const isConfirmed = await new Promise<boolean>(resolve =>
      setPrompt({
        onConfirmed: () => resolve(true),
        onClose: () => resolve(false),
      }),
    );
    setPrompt(null);
    return isConfirmed;
  }

  /** Resolves to null if the customer closes the prompt. */
  async function sendWithPassword<Result>(
    sendRequest: () => Promise<Result>,
  ): Promise<Result | null> {
    try {
      return await sendRequest();
    } catch (error) {
      if (!isRefusal(error, 'passwordRequired')) {
        throw error;
      }
      return (await askForPassword()) ? sendRequest() : null;
    }
  }

  return { prompt, sendWithPassword };
}
