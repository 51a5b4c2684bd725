import { useRef, useState } from 'react';
import { PASSCODE_LENGTH } from '../../../domain/passcode';
import { getErrorMessage } from '../../utils/errors';

/** Resolves to an error message for the customer, or to null on success. */
export type PasscodeHandler = (passcode: string) => Promise<string | null>;

export function usePasscodeEntry(onComplete: PasscodeHandler) {
  // A ref, because two quick taps can arrive before the next render.
  const digits = useRef('');
  const [digitCount, setDigitCount] = useState(0);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function setDigits(value: string) {
    digits.current = value;
    setDigitCount(value.length);
  }

  const isComplete = () => digits.current.length === PASSCODE_LENGTH;

  async function appendDigit(digit: string) {
    if (isComplete()) {
      return;
    }
    setErrorMessage(null);
    setDigits(digits.current + digit);
    if (isComplete()) {
      setErrorMessage(await onComplete(digits.current).catch(getErrorMessage));
      setDigits('');
    }
  }

  function deleteDigit() {
    if (!isComplete()) {
      setDigits(digits.current.slice(0, -1));
    }
  }

  return {
    digitCount,
    isSubmitting: digitCount === PASSCODE_LENGTH,
    errorMessage,
    appendDigit,
    deleteDigit,
  };
}
