import { createElement } from 'react';

export const Image = (props) => createElement('ExpoImage', { testID: 'picture', ...props });
