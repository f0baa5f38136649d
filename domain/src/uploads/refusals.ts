import { forbidden, invalid } from '../api/refusalKinds';

export const uploadRefusals = {
  image_too_large: { status: 413, message: 'Choose an image of at most {{megabytes}} MB.' },

  licence_private: forbidden('Only staff and moderators can see a licence.'),

  not_an_image: invalid('This could not be read as a JPEG, PNG or WebP image.'),
  too_many_pixels: invalid('Choose an image of at most {{megapixels}} megapixels.'),
  upload_unusable: invalid('A photo is no longer available. Remove it and add it again.'),
};
