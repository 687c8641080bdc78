const STREET_OFFSETS = [-420, -372, -310, -262, -205, -150, -104, -42, 12, 70, 118, 176, 236, 284, 344, 402, 460];

/** Invented streets, parks and a river. Only the markers, lines and circle drawn over it are real. */
export default function MapBackdrop({ width, height }) {
  return (
    <g transform={`translate(${width / 2} ${Math.min(height / 2, 240)}) rotate(-14)`}>
      <rect x={-900} y={-900} width={1800} height={1800} fill="#EEECF2" />
      <rect x={16} y={-146} width={156} height={100} rx={10} fill="#D5EBD5" />
      <rect x={-201} y={16} width={93} height={50} rx={10} fill="#D5EBD5" />
      <rect x={74} y={240} width={98} height={100} rx={10} fill="#D5EBD5" />
      <path d="M-480 150 C-320 60 -200 70 -80 130 S160 190 480 110" fill="none" stroke="#CBE2F7" strokeWidth={32} />
      {STREET_OFFSETS.map((offset, index) => (
        <path
          key={offset}
          d={`M${offset} -900 V900 M-900 ${offset} H900`}
          stroke="#FFFFFF"
          strokeWidth={index % 4 === 0 ? 9 : 4}
        />
      ))}
    </g>
  );
}
