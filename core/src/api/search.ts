// SKELETON
export interface SearchResult {
  id: string;
  name: string;
  lat: number;
  lon: number;
}
