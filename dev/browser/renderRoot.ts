import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';

export function renderRoot(node: ReactNode): void {
  const container = document.getElementById('root');
  if (!container) {
    throw new Error('The page has no element with id "root"');
  }
  createRoot(container).render(node);
}
