import Share from 'react-native-share';

export interface Sharing {
  /** Opens the system's share sheet. Closing it without sharing is not an error. */
  share(content: { title: string; message: string }): Promise<void>;
}

export const sharing: Sharing = {
  async share(content) {
    await Share.open({ ...content, failOnCancel: false });
  },
};
