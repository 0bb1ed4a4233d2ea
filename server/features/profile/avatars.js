import { Refusal } from '@genchi/domain/errors';
import { AVATAR } from '@genchi/domain/limits';
import sharp from 'sharp';
import { inTransaction } from '../../platform/database.js';
import { lockOwnAccount } from '../safety/accountLocks.js';

const PHOTO_FORMATS = ['jpeg', 'png', 'webp'];

const refuseUnreadable = () => {
  throw new Refusal('invalid_image');
};

// sharp writes no metadata unless asked to, so the photo's location is left behind.
const toAvatar = async photo => {
  const { format, width, height } =
    photo.length > 0
      ? await sharp(photo, { limitInputPixels: false })
          .metadata()
          .catch(refuseUnreadable)
      : {};
  if (!PHOTO_FORMATS.includes(format)) {
    refuseUnreadable();
  }
  if (width * height > AVATAR.maxPixels) {
    throw new Refusal('image_too_large');
  }
  return sharp(photo, { autoOrient: true, failOn: 'error' })
    .resize(AVATAR.storedSize, AVATAR.storedSize)
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer()
    .catch(refuseUnreadable);
};

export const removeAvatar = ({ db }, userId) =>
  db.run('DELETE FROM avatars WHERE user_id = $1', [userId]);

/** Each photo gets a new, unguessable id, which this returns. */
export const replaceAvatar = async (services, userId, photo) => {
  const image = await toAvatar(photo);
  return inTransaction(services, async tx => {
    await lockOwnAccount(tx, userId);
    await removeAvatar(tx, userId);
    const { id } = await tx.db.one(
      'INSERT INTO avatars (user_id, image) VALUES ($1, $2) RETURNING id',
      [userId, image],
    );
    await tx.db.run('UPDATE users SET avatar_id = $2 WHERE id = $1', [
      userId,
      id,
    ]);
    return id;
  });
};

export const readAvatar = async ({ db }, avatarId) => {
  const avatar = await db.one('SELECT image FROM avatars WHERE id = $1', [
    avatarId,
  ]);
  if (!avatar) {
    throw new Refusal('not_found');
  }
  return avatar.image;
};
