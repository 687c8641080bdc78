export default function BannerCarousel() {
  return null;
}
