import type { ItemImages } from '@snipstow/domain';

export type CaptureRoutes = {
  Capture: { parentId: string | null };
  CutoutReview: { draftId: string; parentId: string | null };
  NewItem: { draftId: string; parentId: string | null; images: ItemImages };
  NameItems: { parentId: string | null };
};
