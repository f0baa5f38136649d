import { useEffect, useImperativeHandle } from 'react';

import { aPhoto } from './photoPicker';

function Viewfinder({ ref, onReady }) {
  useImperativeHandle(ref, () => ({ takePhoto: async () => aPhoto() }));
  useEffect(() => void onReady(), [onReady]);
  return null;
}

export const fakeCamera = ({ isAllowed = true } = {}) => ({
  askPermission: async () => isAllowed,
  Viewfinder,
});
