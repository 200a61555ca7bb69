import { createElement, useImperativeHandle } from 'react';

export const mapHandle = { animateCamera: jest.fn(), getCamera: jest.fn() };

export default function MapView({ ref, ...props }) {
  useImperativeHandle(ref, () => mapHandle);
  return createElement('NativeMapView', props);
}

export const Marker = 'Marker';
export const Polygon = 'Polygon';
export const Polyline = 'Polyline';
export const PROVIDER_GOOGLE = 'google';
