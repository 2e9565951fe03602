import type { Command } from 'commander';

// SKELETON
export function registerProductCommands(_program: Command): void {}
