/** A photo that is still only on this device stands as `local:NAME` wherever a server path would. */
const LOCAL = 'local:';

export const isLocalPhoto = (photo: string): boolean => photo.startsWith(LOCAL);
export const localPhotoOf = (name: string): string => LOCAL + name;
export const localPhotoName = (photo: string): string => photo.slice(LOCAL.length);
