import { strings } from '../../strings';

export const handOver = strings({
  en: {
    handOver: {
      title: 'Hand to platform brokerage',
      sale: 'We handle the visit, contract and registration.',
      lease: 'We handle the visit, contract and move-in.',
      promise:
        'Nothing is due until the balance is paid. Cancel free of charge before the contract.',
      confirm: 'Hand over this deal',
      agentFee: 'Your agent’s fee with VAT',
      cheaper: 'Naranhi costs {{amount}} less.',
      dearer: 'Your agent costs {{amount}} less.',
      replacesAgent: 'Naranhi would act in your agent’s place, and tell them so.',
    },
    quote: {
      title: 'How the fee is worked out',
      total: 'Fee with VAT',
      half: 'Half the legal maximum, plus VAT',
      share: '{{sharePct}}% of the legal maximum, plus VAT',
      maximum: 'Legal maximum ({{rate}}%)',
      ceiling: 'Legal maximum ({{rate}}%, capped)',
      discount: 'Naranhi discount',
      vat: 'VAT ({{rate}}%)',
      basis: 'Worked out on {{amount}}.',
      rentBasis: 'By law, the deposit and rent count as {{amount}}.',
      estimated: 'An estimate until the contract is signed.',
      fixed: 'Fixed when the contract was signed.',
    },
  },
  ko: {
    handOver: {
      title: '나란히 중개에 맡기기',
      sale: '방문부터 계약, 등기까지 대신 챙겨 드려요.',
      lease: '방문부터 계약, 입주까지 대신 챙겨 드려요.',
      promise: '중개보수는 잔금을 치를 때 내요. 계약 전에는 무료로 취소할 수 있어요.',
      confirm: '이 거래 맡기기',
      agentFee: '중개사 보수 (부가세 포함)',
      cheaper: '나란히가 {{amount}} 더 저렴해요.',
      dearer: '선택한 중개사가 {{amount}} 더 저렴해요.',
      replacesAgent: '나란히가 중개사를 대신하고, 중개사에게도 알려요.',
    },
    quote: {
      title: '중개보수 계산 내역',
      total: '중개보수 (부가세 포함)',
      half: '법정 상한의 절반 + 부가세',
      share: '법정 상한의 {{sharePct}}% + 부가세',
      maximum: '법정 상한 ({{rate}}%)',
      ceiling: '법정 상한 ({{rate}}%, 한도액 적용)',
      discount: '나란히 할인',
      vat: '부가세 ({{rate}}%)',
      basis: '거래금액 {{amount}} 기준이에요.',
      rentBasis: '보증금과 월세를 법에 따라 환산한 {{amount}} 기준이에요.',
      estimated: '계약 전까지는 예상 금액이에요.',
      fixed: '계약할 때 확정됐어요.',
    },
  },
});
