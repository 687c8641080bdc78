.container {
  width: 100%;
  max-width: 1280px;
  margin-inline: auto;
  padding-inline: var(--gutter);
}
.page,
.stack {
  display: flex;
  flex-direction: column;
  gap: 14px;
}
.page {
  flex: 1;
  gap: clamp(24px, 4vw, 48px);
  padding-block: clamp(16px, 2.4vw, 28px) clamp(32px, 5vw, 72px);
}
.row {
  display: flex;
  align-items: center;
  gap: 12px;
}
.tight {
  gap: 8px;
}
.loose {
  gap: clamp(16px, 2vw, 22px);
}
.wrapping {
  flex-wrap: wrap;
}
.spread {
  justify-content: space-between;
  row-gap: 0;
}
.centered {
  justify-content: center;
}
.fill {
  flex: 1;
}
.narrow,
.medium {
  width: 100%;
  max-width: 460px;
  margin-inline: auto;
}
.medium {
  max-width: 680px;
}
.card {
  padding: clamp(16px, 2vw, 24px);
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--surface);
}
a.card:hover {
  box-shadow: var(--shadow);
}
.rows > :not(:last-child) {
  padding-block-end: 12px;
  border-block-end: 1px solid var(--border);
}
.rows > :not(:first-child) {
  padding-block-start: 12px;
}
.rows.compact,
.rows.compact > * {
  padding-block: 6px;
}
.icon-tile {
  display: grid;
  flex: none;
  place-content: center;
  width: 44px;
  height: 44px;
  border-radius: 14px;
  background: var(--primary-tint);
  color: var(--primary-dark);
}
.columns,
.halves,
.card-grid {
  display: grid;
  gap: clamp(14px, 2vw, 24px);
}
.columns {
  align-items: start;
}
.card-grid {
  grid-template-columns: repeat(auto-fill, minmax(min(320px, 100%), 1fr));
}
.empty-state {
  display: grid;
  justify-items: center;
  gap: 10px;
  max-width: 480px;
  margin: auto;
  padding-block: 48px;
  text-align: center;
}
.empty-state > .illustration {
  width: 144px;
  height: 144px;
  padding: 24px;
  background: radial-gradient(closest-side, var(--primary-tint) 99%, transparent);
}
.empty-state > .button {
  margin-block-start: 12px;
}
.card .empty-state {
  padding-block: 12px;
  overflow-wrap: anywhere;
}

.skip-link:focus {
  position: fixed;
  inset-block-start: 8px;
  inset-inline-start: 8px;
  z-index: 9;
}
.site-header {
  z-index: 3;
  border-block-end: 1px solid var(--border);
  background: var(--surface);
}
.site-header .container {
  display: grid;
  grid-template-columns: 1fr auto;
  align-items: center;
  gap: 10px 8px;
  padding-block: 12px;
}
.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  font-size: clamp(min(1.125rem, 7vw), 5.4vw, 1.5rem);
}
.brand .photo {
  width: 44px;
}
.brand bdi {
  display: -webkit-box;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
  padding-block-start: 0.15em;
  overflow: hidden;
  line-height: var(--script-line-height, 1.05);
}
.search {
  position: relative;
  grid-area: 2 / 1 / 3 / -1;
}
.search button {
  position: absolute;
  inset-block-start: 2px;
  inset-inline-start: 4px;
}
.search input {
  min-height: 48px;
  padding-block: 0;
  padding-inline-start: 48px;
  border-color: var(--border);
  border-radius: 99px;
  background: var(--background);
}
.header-link {
  position: relative;
  min-height: 44px;
  padding-inline: 12px;
  font-size: 0.875rem;
}
.header-link.cart {
  background: var(--primary);
  color: #fff;
}
.header-link .count {
  position: absolute;
  inset-block-start: -6px;
  inset-inline-end: -6px;
  min-width: 22px;
  height: 22px;
  background: var(--text);
  color: #fff;
  font-size: min(0.75rem, 15px);
}
.cart-bar {
  position: sticky;
  inset-block-end: 0;
  z-index: 2;
  width: min(420px, 100% - 32px);
  margin-inline: auto;
}
.cart-bar .button {
  width: 100%;
  margin-block-end: 16px;
  padding-inline: 14px 20px;
  box-shadow: var(--shadow);
  text-align: start;
}
.page > .halves,
.about,
.site-footer {
  content-visibility: auto;
  contain-intrinsic-block-size: auto 240px;
}
.site-footer {
  border-block-start: 1px solid var(--border);
  background: var(--surface);
}
.site-footer .container {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 12px 32px;
  padding-block: 32px;
}
.site-footer .row {
  column-gap: 24px;
}

@media (max-width: 359.9px) {
  .site-header nav {
    gap: 2px;
  }
  .brand {
    gap: 8px;
  }
  .brand .photo {
    width: 36px;
    border-radius: 12px;
  }
}
@media (max-width: 759.9px) {
  .wide-only {
    display: none;
  }
}
@media (min-width: 760px) {
  .site-header {
    position: sticky;
    inset-block-start: 0;
  }
  .site-header .container {
    display: flex;
    justify-content: space-between;
    gap: 32px;
  }
  .site-header nav {
    flex: none;
  }
  .search {
    flex: 1 0 200px;
    max-width: 560px;
  }
  .header-link:not(.cart) {
    padding-inline: 14px 18px;
  }
  .halves {
    grid-template-columns: 1fr 1fr;
  }
}
@media (min-width: 900px) {
  .columns {
    grid-template-columns: 1fr 400px;
  }
  .sidebar {
    position: sticky;
    inset-block-start: 96px;
  }
}
