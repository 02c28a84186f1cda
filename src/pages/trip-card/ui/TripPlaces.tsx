export function TripPlaces(_: { tripId: number }): null {
  return null;
}
