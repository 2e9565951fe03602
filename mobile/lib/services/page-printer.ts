import type { ComponentType, ReactNode } from 'react';

export interface PagePrinter {
  /** While mounted, printing outputs its children instead of the screen. They are not displayed. */
  PrintContent: ComponentType<{ children: ReactNode }>;
  printPage: () => void;
}
