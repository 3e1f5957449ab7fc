import { HttpError } from './HttpError';

const JPEG_SIGNATURE = [0xff, 0xd8];

const createImageResponse = (bytes, contentType) =>
  new Response(bytes, { headers: { 'Content-Type': contentType } });

function getPhotoRecord({ state, user, params }) {
  const record = state.records.Photo.get(params.photoId);
  if (!record || record.row.deleted) throw new HttpError(404, 'photo_not_found');
  state.getMemberFarm(record.farmId, user);
  return record;
}

export const fileHandlers = {
  uploadPhoto(context) {
    const { state, body } = context;
    const record = getPhotoRecord(context);
    if (JPEG_SIGNATURE.some((byte, index) => body[index] !== byte)) {
      throw new HttpError(422, 'invalid_photo');
    }
    if (record.row.remoteKey === null) {
      const farm = state.farms.get(record.farmId);
      farm.syncVersion += 1;
      record.syncVersion = farm.syncVersion;
      record.row = { ...record.row, remoteKey: `${record.row.id}.jpg` };
      state.photoFiles.set(record.row.id, body);
    }
    return { remoteKey: record.row.remoteKey };
  },

  downloadPhoto(context) {
    const bytes = context.state.photoFiles.get(getPhotoRecord(context).row.id);
    if (!bytes) throw new HttpError(404, 'photo_not_found');
    return createImageResponse(bytes, 'image/jpeg');
  },

  listReferenceImages({ state, query }) {
    const changedImages = [...state.referenceImages.values()].filter(
      (image) => image.version > Number(query.sinceVersion ?? 0),
    );
    return {
      epoch: state.epoch,
      version: state.catalogueVersion,
      images: changedImages.filter((image) => !image.isRemoved),
      removedIds: changedImages.filter((image) => image.isRemoved).map((image) => image.id),
    };
  },

  downloadReferenceImage({ state, params }) {
    const images = [...state.referenceImages.values()];
    const image = images.find(({ remoteKey }) => remoteKey === params.remoteKey);
    if (!image) throw new HttpError(404, 'not_found');
    return createImageResponse(new Uint8Array(image.byteCount), 'image/webp');
  },
};
