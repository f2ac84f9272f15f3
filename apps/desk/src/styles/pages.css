.sign-in {
  display: grid;
  place-items: center;
  min-height: 100dvh;
  padding: 16px;
  border-top: 38dvh solid var(--binding);
  align-items: start;
}
.sign-in .docket {
  width: min(28rem, 100%);
  margin-top: -9.5rem;
}
.sign-in .stub {
  padding: 24px 20px;
}
.sign-in .stub::before,
.sign-in .stub::after {
  background: var(--binding);
}
.sign-in h1 {
  flex: 1;
}
.sign-in footer button {
  flex: 1 1 100%;
  min-height: 3rem;
}

.frame {
  display: flex;
  flex-direction: column;
  height: 100dvh;
}
.frame > .banner {
  justify-content: center;
  border-radius: 0;
}
.frame > main {
  position: relative;
  flex: 1;
  min-height: 0;
  overflow-y: auto;
}
.binding {
  --carbon: var(--on-binding);
  --on-carbon: var(--binding);
  --carbon-wash: rgb(255 255 255 / 0.12);
  --faded: var(--on-binding-faded);
  display: flex;
  align-items: center;
  gap: 0 8px;
  padding: 0 12px;
  background: var(--binding);
  color: var(--on-binding);
}
.brand {
  display: flex;
  align-items: center;
  gap: 6px;
  min-width: 0;
  max-width: 22rem;
  padding: 10px 16px 10px 0;
  line-height: 1.25;
}
.brand div {
  display: grid;
}
.brand div > * {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.brand .live::before {
  content: '● ';
  color: #7fd6a0;
}
.binding nav {
  display: flex;
  flex: 1;
  align-self: stretch;
}
.binding nav a {
  display: flex;
  align-items: center;
  gap: 6px;
  min-height: 2.75rem;
  padding: 0 14px;
  border-block: 3px solid transparent;
  color: var(--faded);
  font-weight: 600;
  text-decoration: none;
  white-space: nowrap;
  outline-offset: -3px;
}
.binding nav a:hover {
  color: var(--on-binding);
}
.binding nav [aria-current] {
  border-bottom-color: currentColor;
  color: var(--on-binding);
}
.badge {
  min-width: 1.25rem;
  padding: 0 5px;
  border-radius: 4px;
  background: var(--red);
  color: var(--sheet);
  font-size: 0.8125rem;
  text-align: center;
}

.dispatch {
  display: grid;
  grid-template: 'queue map crew' 100% / 23rem 1fr 19rem;
  height: 100%;
}
.column {
  padding: 0 12px 12px;
  overflow-y: auto;
}
.column h2 {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  padding: 14px 2px 0;
  font-size: 1rem;
}
.column article {
  margin-top: 8px;
}
.count {
  color: var(--faded);
  font-size: 0.875rem;
  font-weight: 400;
}
.queue {
  grid-area: queue;
}
.crew {
  grid-area: crew;
}
.map-area {
  position: relative;
  display: flex;
  grid-area: map;
  margin: 12px 0;
}
.map-area > button {
  position: absolute;
  top: 10px;
  left: 10px;
}
.order-card {
  position: relative;
}
.order-card:hover {
  outline: 1px solid var(--edge);
}
.order-card .stub {
  padding: 7px 14px;
}
.order-card .job {
  display: grid;
  grid-template-columns: 100%;
  gap: 2px;
  padding: 8px 14px 10px;
}
.order-card .covers {
  margin-right: 4px;
  color: inherit;
  font-weight: 700;
  text-decoration: none;
}
.order-card .banner {
  margin: 4px -6px -2px;
  padding: 6px 6px 6px 8px;
}
.order-card .faded,
.member {
  font-size: 0.875rem;
}
.member {
  display: grid;
  grid-template-columns: 100%;
  gap: 2px;
  padding: 10px 14px;
}
.member footer {
  margin: 0 -9px -6px;
}
.member footer button {
  min-height: 2rem;
  font-weight: 400;
}
.held {
  min-height: 1.75rem;
  padding-left: 8px;
  border-left: 2px solid var(--rule);
  color: inherit;
  text-decoration: none;
}
.held:hover {
  background: var(--carbon-wash);
}
.held > :last-child {
  flex: none;
}

.page {
  display: flex;
  flex-direction: column;
  gap: 12px;
  max-width: 76rem;
  margin: auto;
  padding: 20px 16px 40px;
}
.page.narrow {
  max-width: 48rem;
}
.page > header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 12px;
}
.page > header h1 {
  margin-right: auto;
}
.page > h2 {
  margin-top: 12px;
}
.page [type='search'] {
  width: 17rem;
}
.job-cell {
  max-width: 24vw;
}
.setting {
  padding: 16px 20px;
}
.setting h2 {
  font-size: 1rem;
}

.drawer .stub h2 {
  font: 600 1rem var(--mono);
}
.drawer h4 {
  margin-top: 8px;
  padding-top: 16px;
  border-top: 1.5px dashed var(--rule);
}
.headline h3 {
  min-width: 0;
  font-size: 1.5rem;
}
.headline .stamp {
  padding: 2px 10px;
  border-width: 2px;
  font-size: 1rem;
  rotate: -4deg;
}
.drawer dl div,
.timeline li {
  display: grid;
  grid-template-columns: 8rem minmax(0, 1fr);
  padding: 3px 0;
}
.drawer dd {
  white-space: pre-wrap;
}
dt,
time {
  color: var(--faded);
}
.timeline {
  padding: 0;
  list-style: none;
}
.timeline li {
  padding: 0;
}
.timeline time {
  font-size: 0.875rem;
}
.timeline time + * {
  position: relative;
  padding: 0 0 12px 16px;
  border-left: 1.5px solid var(--rule);
}
.timeline li:last-child time + * {
  border-color: transparent;
}
.timeline time + ::before {
  content: '';
  position: absolute;
  top: 6px;
  left: -5px;
  width: 9px;
  height: 9px;
  border-radius: 50%;
  background: var(--carbon);
}
.bill :is(th, td) {
  padding: 6px 0;
}
.bill td {
  padding-left: 12px;
  font-weight: 400;
}
.bill tbody th {
  font-weight: 400;
  overflow-wrap: anywhere;
}
.bill tr:first-child {
  border-top: 0;
}
.bill .total {
  font-size: 1.25rem;
  font-weight: 700;
}
.photos {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.photo {
  width: 7rem;
  height: 7rem;
  padding: 0;
  overflow: hidden;
  border-color: var(--rule);
  border-radius: 4px;
  background: var(--board);
  white-space: normal;
}
.photo img {
  width: 100%;
  height: 100%;
  object-fit: cover;
}

/* Paper and carbon ink, in either theme. */
.signature {
  height: 7rem;
  padding: 4px 8px;
  border: 1px solid var(--rule);
  border-radius: 4px;
  background: #fffefa;
  color: #5c574c;
  font-size: 0.75rem;
  text-align: center;
}
.signature svg {
  display: block;
  height: 5.25rem;
  fill: none;
  stroke: #2238a8;
  stroke-width: 12;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.tiles {
  flex-wrap: wrap;
  padding: 16px 24px;
}
.tiles dd {
  font-size: clamp(1.25rem, 2.2vw, 1.875rem);
  font-weight: 700;
}
.chart {
  display: flex;
  gap: 0.6%;
  height: 12rem;
  margin: 36px 32px 44px 24px;
}
.scale {
  display: flex;
  flex-direction: column;
  justify-content: space-between;
  margin-right: 8px;
  line-height: 0;
  text-align: right;
}
.chart {
  position: relative;
}
.scale small::after {
  content: '';
  position: absolute;
  right: 0;
  left: 4.5rem;
  border-top: 1px solid var(--rule);
}
.scale {
  min-width: 4rem;
}
.bar {
  position: relative;
  display: flex;
  flex: 1;
  align-items: flex-end;
  justify-content: center;
  min-width: 0;
}
.bar > div {
  position: relative;
  width: min(100%, 3rem);
  border-radius: 3px 3px 0 0;
  background: color-mix(in srgb, var(--carbon) 62%, var(--sheet));
}
.bar.today > div,
.bar:hover > div {
  background: var(--carbon);
}
.bar small,
.bar b {
  position: absolute;
  left: 50%;
  white-space: nowrap;
  translate: -50%;
}
.bar small {
  top: calc(100% + 6px);
}
.bar b {
  bottom: calc(100% + 4px);
  z-index: 1;
  display: none;
  padding: 2px 8px;
  border-radius: 4px;
  background: var(--ink);
  color: var(--sheet);
  font-size: 0.8125rem;
}
.bar:hover b {
  display: block;
}
.bar:nth-last-child(-n + 2):not(:nth-child(2)) b {
  right: 0;
  left: auto;
  translate: 0;
}

@media (width < 70rem) {
  .binding {
    flex-wrap: wrap;
  }
  .brand {
    flex: 1;
    max-width: none;
    padding-bottom: 4px;
  }
  .binding nav {
    flex-basis: 100%;
    order: 1;
    overflow-x: auto;
  }
  .dispatch {
    grid-template: 'map map' minmax(17rem, 38%) 'queue crew' minmax(18rem, 1fr) / 55% 45%;
  }
  .map-area {
    margin: 12px 12px 0;
  }
  .crew {
    padding-left: 0;
  }
  th,
  td {
    padding-inline: 8px;
  }
}
@media (width < 40rem) {
  .dispatch {
    grid-template: 'map' 18rem 'queue' auto 'crew' auto / 100%;
    height: auto;
  }
  .crew {
    padding-left: 12px;
  }
}
