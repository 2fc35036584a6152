import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { getErrorMessage } from '../utils/ui/errorMessages';

/** Runs a form's `operation` once. It can be submitted again only after a failure. */
export function useSubmission<Input = void>(operation: (input: Input) => Promise<void>) {
  // A second tap can arrive before the render that disables the button.
  const isLockedRef = useRef(false);
  const mutation = useMutation({
    mutationFn: operation,
    onError: () => {
      isLockedRef.current = false;
    },
  });

  function submitForm(input: Input) {
    if (isLockedRef.current) return;
    isLockedRef.current = true;
    mutation.mutate(input);
  }

  return {
    submitForm,
    isSubmitting: mutation.isPending,
    errorMessage: mutation.error && getErrorMessage(mutation.error),
  };
}
