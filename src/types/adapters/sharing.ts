export interface SharedLink {
  title: string;
  url: string;
}

/** `copied`: there is no share sheet, so the link is on the clipboard. */
export type ShareResult = 'shared' | 'dismissed' | 'copied';

export interface Sharing {
  shareLink(link: SharedLink): Promise<ShareResult>;
}
