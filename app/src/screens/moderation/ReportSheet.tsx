// SEAM
export function ReportSheet(_props: {
  targetType: 'post' | 'comment' | 'offer' | 'request';
  targetId: string;
  onClose(): void;
}): null {
  return null;
}
