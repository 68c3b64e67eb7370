import './PhoneFrame.css';

import type { ReactNode } from 'react';
import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';

/** An iframe, so that the app, its modals and its sheets get a phone-sized window. */
export function PhoneFrame(): ReactNode {
  return (
    <div className="phone">
      <iframe title="Bunting" src="/" />
      <div className="status-bar" aria-hidden>
        <span>9:41</span>
        <span>
          <MaterialDesignIcons name="airplane" size={18} color="white" />{' '}
          <MaterialDesignIcons name="battery" size={18} color="white" />
        </span>
      </div>
      <div className="camera-cutout" />
      <div className="home-indicator" />
    </div>
  );
}
