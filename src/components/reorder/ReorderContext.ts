import { createContext, use } from 'react';

export interface ReorderItem {
  index: number;
  label: string;
}

export interface ReorderContextValue {
  itemCount: number;
  moveItem: (fromIndex: number, toIndex: number) => void;
  recordDragStart: (item: ReorderItem) => void;
  openMoveSheet: (item: ReorderItem) => void;
}

export const ReorderContext = createContext<ReorderContextValue | null>(null);

export function useReorderContext(): ReorderContextValue {
  const value = use(ReorderContext);
  if (value === null) throw new Error('useReorderContext requires a ReorderableList ancestor');
  return value;
}
