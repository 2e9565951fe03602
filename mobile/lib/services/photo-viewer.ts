import type { ComponentType, ReactNode } from 'react';

export interface ImageSource {
  uri: string;
  headers?: Record<string, string>;
}

export interface PhotoViewerProps {
  /** Compared by identity, so each must be memoised. */
  sources: ImageSource[];
  initialIndex: number;
  renderHeader: (index: number) => ReactNode;
  renderFooter: (index: number) => ReactNode;
  onClose: () => void;
}

/** A full-screen pager, open while mounted. */
export type PhotoViewer = ComponentType<PhotoViewerProps>;
