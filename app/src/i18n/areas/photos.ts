import { strings } from '../strings';

export const photos = strings({
  en: {
    position: 'Photo {{number}} of {{total}}',
    previous: 'Previous photo',
    next: 'Next photo',
    shutter: 'Take the photo',
  },
  ko: {
    position: '사진 {{total}}장 중 {{number}}번째',
    previous: '이전 사진',
    next: '다음 사진',
    shutter: '사진 찍기',
  },
});
