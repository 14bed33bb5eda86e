import { create } from 'zustand';

export type Toast = { tone: 'success' | 'danger' | 'link'; message: string; detail?: string };

type NoticeState = {
  toast: Toast | null;
  celebration: { label: string } | null;
  /** The mounted notice layers. A modal covers the screen below it, so only the last one draws. */
  layerIds: string[];
};

export const useNoticeStore = create<NoticeState>(() => ({
  toast: null,
  celebration: null,
  layerIds: [],
}));

export function showToast(toast: Toast): void {
  useNoticeStore.setState({ toast });
}

export function dismissToast(): void {
  useNoticeStore.setState({ toast: null });
}

export function startCelebration(label: string): void {
  useNoticeStore.setState({ celebration: { label } });
}

export function endCelebration(): void {
  useNoticeStore.setState({ celebration: null });
}

/** Returns the function that unregisters the layer. */
export function registerNoticeLayer(layerId: string): () => void {
  useNoticeStore.setState(({ layerIds }) => ({ layerIds: [...layerIds, layerId] }));
  return () =>
    useNoticeStore.setState(({ layerIds }) => ({
      layerIds: layerIds.filter((id) => id !== layerId),
    }));
}
