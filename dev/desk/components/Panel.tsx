import type { ReactNode } from 'react';
import type { DeskAction } from '../useDeskAction';

interface PanelProps {
  title: string;
  action: DeskAction;
  children: ReactNode;
}

export function Panel({ title, action, children }: PanelProps) {
  return (
    <section className="panel" aria-label={title} aria-busy={action.isPending}>
      <h2>{title}</h2>
      <fieldset disabled={action.isPending}>{children}</fieldset>
      {action.successMessage && <p role="status">{action.successMessage}</p>}
      {action.errorMessage && <p role="alert">{action.errorMessage}</p>}
    </section>
  );
}
