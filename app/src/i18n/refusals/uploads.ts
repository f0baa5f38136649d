import type { uploadRefusals } from '@naranhi/domain/uploads/refusals';

export const uploads: Record<keyof typeof uploadRefusals, string> = {
  image_too_large: '{{megabytes}}MB 이하의 사진을 골라 주세요.',
  licence_private: '자격 서류는 운영진만 볼 수 있어요.',
  not_an_image: '사진을 읽지 못했어요. JPEG, PNG, WebP 사진을 골라 주세요.',
  too_many_pixels: '{{megapixels}}메가픽셀 이하의 사진을 골라 주세요.',
  upload_unusable: '더 이상 쓸 수 없는 사진이 있어요. 지우고 다시 올려 주세요.',
};
