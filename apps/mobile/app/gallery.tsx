import { Redirect } from 'expo-router';
import { lazy, type ReactNode } from 'react';

// A release build drops this branch, and the gallery's code with it.
const Gallery = __DEV__ ? lazy(() => import('@/components/gallery/gallery')) : null;

export default function GalleryRoute(): ReactNode {
  return Gallery ? <Gallery /> : <Redirect href="/" />;
}
