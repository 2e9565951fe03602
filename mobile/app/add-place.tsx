import { latLonSchema } from '@saltbush/core/api/common';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PlaceFormScreen } from '../screens/pois/PlaceFormScreen';

export default function AddPlaceRoute(): ReactElement {
  const {
    lat,
    lon,
    name = '',
    kind,
  } = useLocalSearchParams<Partial<Record<'lat' | 'lon' | 'name' | 'kind', string>>>();
  const point = latLonSchema.safeParse({ lat: Number(lat), lon: Number(lon) }).data;
  return point ? <PlaceFormScreen subject={{ ...point, name, kind }} /> : <Redirect href="/" />;
}
