.amounts {
  display: grid;
  gap: 6px;
}
.amounts > div {
  display: flex;
  justify-content: space-between;
  gap: 16px;
  color: var(--text-muted);
}
.amounts dd {
  flex: none;
  text-align: end;
}
.amounts > .total {
  padding-block-start: 8px;
  color: var(--text);
  font-weight: 700;
}
.saving,
.amounts > .saving {
  color: var(--success);
}
.cart-line {
  flex-wrap: wrap;
  justify-content: end;
}
.cart-line > .fill {
  flex-basis: 4.75rem;
}
.cart-line > .photo {
  width: clamp(48px, 15vw, 88px);
}
.cart-line .price {
  font-size: 1.125rem;
}
.remove-button {
  width: 100%;
  min-height: 44px;
  margin-block-end: -12px;
}
progress {
  width: 100%;
  height: 8px;
  overflow: hidden;
  border: 0;
  border-radius: 9px;
  background: var(--surface);
  appearance: none;
}
progress::-webkit-progress-bar {
  background: var(--surface);
}
progress::-webkit-progress-value {
  background: var(--primary);
}
progress::-moz-progress-bar {
  background: var(--primary);
}

.days,
.times {
  display: contents;
}
.times > div {
  display: none;
  grid-template-columns: repeat(auto-fill, minmax(min(7rem, 100%), 1fr));
  position: relative;
  max-height: 290px;
  margin: -4px;
  padding: 4px;
  overflow-y: auto;
  scrollbar-width: thin;
  gap: 8px;
}
.slot {
  padding-inline: 10px;
  border-radius: 14px;
  font-size: 0.8125rem;
}
.chips > .slot {
  max-width: 70%;
  white-space: normal;
  min-height: 52px;
  padding-inline: 16px;
  font-size: 0.875rem;
}
.slot:has(:checked) {
  border-color: var(--primary);
  background: var(--primary-tint);
  box-shadow: inset 0 0 0 1px var(--primary);
  color: var(--primary-dark);
}
.slot-picker:has(.days > :nth-child(1) :checked) .times > :nth-child(1),
.slot-picker:has(.days > :nth-child(2) :checked) .times > :nth-child(2),
.slot-picker:has(.days > :nth-child(3) :checked) .times > :nth-child(3),
.slot-picker:has(.days > :nth-child(4) :checked) .times > :nth-child(4),
.slot-picker:has(.days > :nth-child(5) :checked) .times > :nth-child(5),
.slot-picker:has(.days > :nth-child(6) :checked) .times > :nth-child(6),
.slot-picker:has(.days > :nth-child(7) :checked) .times > :nth-child(7),
.slot-picker:has(.days > :nth-child(8) :checked) .times > :nth-child(8),
.slot-picker:has(.days > :nth-child(9) :checked) .times > :nth-child(9) {
  display: grid;
}

.progress-rail {
  display: grid;
  grid-template-columns: repeat(5, minmax(min-content, 1fr));
  column-gap: 2px;
  margin-inline: -12px;
  color: var(--text-muted);
  font-size: min(0.75rem, max(12px, 2vw));
  line-height: var(--script-line-height, 1.3);
  text-align: center;
  hyphens: auto;
}
.progress-rail li {
  position: relative;
}
.progress-rail li + li::before {
  position: absolute;
  inset-block-start: 17px;
  inset-inline-end: calc(50% + 18px);
  width: calc(100% - 18px);
  height: 3px;
  background: var(--border);
  content: "";
}
.marker {
  position: relative;
  z-index: 1;
  display: grid;
  place-content: center;
  width: 36px;
  height: 36px;
  margin: 0 auto 6px;
  border-radius: 50%;
  background: var(--neutral-tint);
}
.reached .marker,
.progress-rail li.reached::before {
  background: var(--primary);
  color: #fff;
}
.progress-rail [aria-current] {
  color: var(--text);
  font-weight: 600;
}
[aria-current] > .marker {
  box-shadow: 0 0 0 5px var(--primary-tint);
}
.photo.proof {
  aspect-ratio: 4 / 3;
  max-height: 360px;
  object-fit: contain;
}

.messages {
  display: flex;
  flex-direction: column-reverse;
  gap: 8px;
  max-height: 360px;
  overflow-y: auto;
}
.message {
  align-self: start;
  max-width: 82%;
  padding: 10px 14px;
  border-radius: 18px;
  background: var(--neutral-tint);
}
.message.customer {
  align-self: end;
  border-end-end-radius: 6px;
  background: var(--primary);
  color: #fff;
}
.message.staff {
  border-end-start-radius: 6px;
}
.message time {
  font-size: 0.75rem;
}
.stars {
  display: flex;
}
.stars label {
  position: relative;
  display: flex;
  padding: 6px;
  color: #b87400;
}
.stars .icon {
  width: 32px;
  height: 32px;
  stroke-width: 1.2;
}
.stars label:has(:checked, ~ label :checked) .icon {
  fill: #ffc53d;
}

@media (max-width: 359.9px) {
  .progress-rail li:not([aria-current]) {
    font-size: 0;
  }
  .progress-rail [aria-current] {
    display: flex;
    flex-direction: column;
    align-items: center;
    white-space: nowrap;
  }
}
/* The five Armenian labels need a wider screen. */
@media (max-width: 459.9px) {
  .progress-rail:lang(hy) li:not([aria-current]) {
    font-size: 0;
  }
}
