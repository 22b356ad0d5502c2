const FILL = { position: 'absolute', width: '100%', height: '100%' } as const;

/** One image is far quicker for a browser than an element for each stroke. */
export const Drawing = ({ svg }: { svg: string }) => (
  <img alt="" src={`data:image/svg+xml,${encodeURIComponent(svg)}`} style={FILL} />
);
