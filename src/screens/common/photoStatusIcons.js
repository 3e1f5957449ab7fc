/** The icon for each status of `usePhotoFile` in which there is no image to show. */
export const PHOTO_STATUS_ICONS = {
  offline: 'cloud-off-outline',
  notUploaded: 'cloud-clock-outline',
  failed: 'image-broken-variant',
};
