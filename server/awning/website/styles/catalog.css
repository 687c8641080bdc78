.breadcrumbs {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  column-gap: 6px;
  margin-block-start: -12px;
  color: var(--text-muted);
  font-size: 0.875rem;
}
.breadcrumbs a {
  padding-block: 12px;
}
.breadcrumbs .icon {
  width: 12px;
}
.item-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(clamp(40%, 7rem, 100%), 1fr));
  gap: clamp(18px, 2.4vw, 30px) clamp(12px, 1.6vw, 20px);
}
.tile {
  position: relative;
}
/* Later tiles are laid out only as they near the viewport. The padding leaves room for a focus ring. */
.tile:nth-child(n + 5) {
  margin: -6px;
  padding: 6px;
  content-visibility: auto;
  contain-intrinsic-block-size: auto 260px;
}
.tile:nth-child(n + 5) .tile-action {
  inset: 6px 6px auto;
}
.tile > a {
  display: grid;
  border-radius: 20px;
}
.tile > a:hover .photo {
  scale: 1.03;
}
.tile .price {
  margin-block-start: 12px;
}
.tile-name {
  display: -webkit-box;
  overflow: hidden;
  line-height: var(--script-line-height, 1.4);
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}
.sold-out .photo {
  opacity: 0.5;
  filter: grayscale(0.6);
}
.tile-action {
  position: absolute;
  inset: 0 0 auto;
  display: flex;
  align-items: end;
  justify-content: end;
  aspect-ratio: 1;
  padding: 8px;
  pointer-events: none;
}
.tile-action > * {
  pointer-events: auto;
}

.item-detail {
  display: grid;
  align-items: start;
  gap: clamp(20px, 4.4vw, 64px);
}
.gallery {
  display: flex;
  overflow-x: auto;
  border-radius: clamp(22px, 3vw, 32px);
  scroll-snap-type: x mandatory;
  scrollbar-width: none;
}
.gallery .photo {
  flex: none;
  border-radius: 0;
  scroll-snap-align: start;
}
.price.large {
  margin-block: -6px;
  color: var(--primary-dark);
  font-size: clamp(1.75rem, 3vw, 2.25rem);
}
.offer {
  padding: 14px 16px;
  border-radius: 16px;
  background: var(--primary-tint);
  font-size: 0.875rem;
  text-align: start;
}
.offer .illustration {
  width: 40px;
  height: 40px;
}

@media (min-width: 560px) {
  .item-grid {
    grid-template-columns: repeat(3, 1fr);
  }
}
@media (min-width: 760px) {
  .item-grid {
    grid-template-columns: repeat(4, 1fr);
  }
  .item-detail {
    grid-template-columns: 1fr 1fr;
  }
  .item-media {
    position: sticky;
    inset-block-start: 96px;
  }
}
@media (min-width: 1080px) {
  .item-grid {
    grid-template-columns: repeat(6, 1fr);
  }
}
