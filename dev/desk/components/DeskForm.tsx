import type { FormEvent, ReactNode } from 'react';

export type ReadField = (name: string) => string;

interface DeskFormProps {
  submitLabel: string;
  onSubmit(readField: ReadField): void;
  children: ReactNode;
}

export function DeskForm({ submitLabel, onSubmit, children }: DeskFormProps) {
  function handleSubmit(event: FormEvent<HTMLFormElement>) {
    event.preventDefault();
    const formData = new FormData(event.currentTarget);
    onSubmit(name => String(formData.get(name) ?? ''));
  }

  return (
    <form onSubmit={handleSubmit}>
      {children}
      <button type="submit">{submitLabel}</button>
    </form>
  );
}
