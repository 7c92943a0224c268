import { Platform, Share } from 'react-native';

export interface ShareSheet {
  shareLink(title: string, url: string): Promise<void>;
}

export const systemShareSheet: ShareSheet = {
  async shareLink(title, url) {
    // Android ignores `url`, so the link goes into the message there.
    await Share.share(
      Platform.OS === 'ios' ? { message: title, url } : { title, message: `${title}\n${url}` },
    );
  },
};
