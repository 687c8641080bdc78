.hero {
  position: relative;
  display: grid;
  align-items: center;
  gap: 40px;
  padding: clamp(22px, 4.4vw, 60px);
  overflow: hidden;
  border-radius: clamp(22px, 3vw, 32px);
  background: linear-gradient(120deg, var(--primary-deep), var(--primary-dark) 55%, var(--primary));
  color: #fff;
  isolation: isolate;
}
.hero::before {
  position: absolute;
  inset-block-start: 0;
  inset-inline-end: -12%;
  z-index: -1;
  width: 58%;
  aspect-ratio: 1;
  border-radius: 50%;
  background: var(--accent);
  opacity: 0.18;
  translate: 0 -45%;
  content: "";
}
.hero .stack {
  align-items: start;
  gap: clamp(10px, 1.4vw, 18px);
}
.hero h1 {
  max-width: 100%;
  font-size: clamp(2.25rem, 5.4vw, 4.25rem);
  line-height: var(--script-line-height, 1.05);
}
.hero p {
  max-width: 54ch;
  text-wrap: pretty;
  font-size: clamp(0.9375rem, 1.4vw, 1.125rem);
  overflow-wrap: anywhere;
}
.hero .badge:not(.warning) {
  background: rgb(255 255 255 / 14%);
  color: #fff;
}
.hero .button {
  margin-block-start: 8px;
  outline-color: #fff;
}
.hero-photos {
  display: none;
  align-items: center;
  justify-content: center;
}
.hero-photos .photo {
  width: 36%;
  margin-inline: -2%;
  border: 5px solid #fff;
  border-radius: 28px;
  box-shadow: 0 18px 40px rgb(0 0 0 / 25%);
  rotate: -8deg;
}
.hero-photos .photo:nth-child(2) {
  z-index: 1;
  width: 44%;
  rotate: 2deg;
  translate: 0 -8%;
}
.hero-photos .photo:nth-child(3) {
  rotate: 9deg;
  translate: 0 10%;
}
.hero-photos .placeholder {
  padding: 6%;
}

.category-rail,
.banners {
  display: flex;
  gap: clamp(10px, 1.6vw, 20px);
  margin: -4px calc(var(--gutter) * -1);
  padding: 4px var(--gutter);
  overflow-x: auto;
  scroll-padding-inline: var(--gutter);
  scrollbar-width: thin;
}
.category-rail a {
  display: grid;
  flex: 1 0 76px;
  align-content: start;
  gap: 8px;
  grid-template-columns: minmax(min-content, 1fr);
  min-width: auto;
  max-width: 132px;
  font-size: clamp(0.75rem, 1.2vw, 0.9375rem);
  font-weight: 600;
  line-height: var(--script-line-height, 1.3);
  text-align: center;
}
.category-rail .photo {
  justify-self: center;
  max-width: clamp(76px, 19vw, 132px);
  border-radius: 50%;
}
.category-rail a:hover .photo {
  scale: 1.04;
}
.banners {
  scroll-snap-type: x proximity;
}
.banner {
  position: relative;
  display: flex;
  flex: 1 0 min(380px, 88%);
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: clamp(124px, 14vw, 184px);
  padding: 14px clamp(18px, 2.6vw, 36px);
  overflow: hidden;
  border-radius: 24px;
  background: linear-gradient(135deg, var(--gradient));
  scroll-snap-align: start;
}
.banner .heading {
  font-size: clamp(1.25rem, 2.2vw, 1.875rem);
  line-height: var(--script-line-height, 1.1);
}
.banner .photo {
  flex: none;
  width: min(30%, 144px);
  background: none;
}
.banner:hover .photo {
  scale: 1.06;
}
.banner-picture {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  object-fit: cover;
}

.vendor {
  display: grid;
  align-content: start;
  gap: 12px;
  padding: 16px;
  overflow: hidden;
}
.vendor-photos {
  display: flex;
  gap: 2px;
  margin: -16px -16px 2px;
}
.vendor-photos .photo {
  flex: 1;
  height: 136px;
  border-radius: 0;
}
.vendor-photos .placeholder {
  padding: 24px;
}
.about {
  display: grid;
  gap: 12px 40px;
  padding: clamp(20px, 4vw, 48px);
  border-radius: 24px;
  background: var(--primary-tint);
}

@media (min-width: 760px) {
  .hero {
    grid-template-columns: 6fr 5fr;
  }
  .hero-photos {
    display: flex;
  }
  .category-rail,
  .banners {
    margin-inline: -4px;
    padding-inline: 4px;
    scroll-padding-inline: 4px;
  }
  .category-rail a {
    grid-template-columns: 60px 1fr;
    align-content: center;
    align-items: center;
    gap: 10px;
    max-width: none;
    padding: 10px;
    border: 1px solid var(--border);
    border-radius: 20px;
    background: var(--surface);
    font-size: 0.9375rem;
    text-align: start;
  }
  .category-rail {
    display: grid;
    grid-template-columns: repeat(auto-fit, minmax(184px, 1fr));
    gap: 14px;
    overflow: visible;
  }
  .category-rail a:hover {
    box-shadow: var(--shadow);
  }
  .about {
    grid-template-columns: 1fr 2fr;
  }
}
