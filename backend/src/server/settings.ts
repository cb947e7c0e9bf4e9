/** The build writes this value into the bundle, since Firebase asks for regions before it loads any `.env` file. */
export function readRegion(): string {
  const region = process.env.EXPO_PUBLIC_FIREBASE_REGION;
  if (!region)
    throw new Error('EXPO_PUBLIC_FIREBASE_REGION is not set. Add it to frontend/.env and run `npm run build` again.');
  return region;
}
