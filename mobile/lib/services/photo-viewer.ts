import type { ComponentType } from 'react';

// SKELETON
export type PhotoViewer = ComponentType;
