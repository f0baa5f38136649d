import { CODE_LIFETIME } from '@naranhi/domain/accounts/session';
import type { Language } from '@naranhi/domain/common/language';
import { MINUTE } from '@naranhi/domain/common/time';

const MINUTES = CODE_LIFETIME / MINUTE;

export function codeMessage(code: string, language: Language): { subject: string; text: string } {
  if (language === 'ko') {
    return {
      subject: '나란히 인증번호',
      text: `[나란히] 인증번호는 ${code}입니다. ${MINUTES}분 안에 입력해 주세요.`,
    };
  }
  return {
    subject: 'Your Naranhi code',
    text: `Your Naranhi code is ${code}. It works for ${MINUTES} minutes.`,
  };
}
