import { download } from './download';

export const deleteSharedFile = async (): Promise<void> => undefined;

export const shareFile = async (name: string, type: string, text: string): Promise<void> =>
  download(name, new Blob([text], { type }));
