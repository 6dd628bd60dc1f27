import type { ReactElement } from 'react';

const MAP_PALETTES = {
  dark: {
    block: '#222B45',
    park: '#1E3D3A',
    street: '#323D5E',
    water: '#17294F',
  },
  light: {
    block: '#ECEEF4',
    park: '#CDEBD3',
    street: '#FFFFFF',
    water: '#C3DDF7',
  },
};

const BLOCK_WIDTH_M = 130;
const BLOCK_HEIGHT_M = 80;
const STREET_WIDTH_M = 12;
const TILE_BLOCKS = 6;
const EXTENT_M = 100_000;

/** An invented, endless street grid, drawn in meters. */
export function MapStreets({
  colorScheme,
}: {
  colorScheme: keyof typeof MAP_PALETTES;
}): ReactElement {
  const palette = MAP_PALETTES[colorScheme];
  const fillByIndex: Record<number, string> = {
    1: palette.park,
    15: palette.park,
    16: palette.park,
    29: palette.water,
    35: palette.water,
  };
  const patternId = `streets-${colorScheme}`;
  return (
    <>
      <pattern
        height={BLOCK_HEIGHT_M * TILE_BLOCKS}
        id={patternId}
        patternTransform="rotate(-24) translate(-70 -45)"
        patternUnits="userSpaceOnUse"
        width={BLOCK_WIDTH_M * TILE_BLOCKS}
      >
        <rect fill={palette.street} height={EXTENT_M} width={EXTENT_M} />
        {Array.from({ length: TILE_BLOCKS ** 2 }, (_, index) => (
          <rect
            fill={fillByIndex[index] ?? palette.block}
            height={BLOCK_HEIGHT_M - STREET_WIDTH_M}
            key={index}
            rx={6}
            width={BLOCK_WIDTH_M - STREET_WIDTH_M}
            x={(index % TILE_BLOCKS) * BLOCK_WIDTH_M}
            y={Math.floor(index / TILE_BLOCKS) * BLOCK_HEIGHT_M}
          />
        ))}
      </pattern>
      <rect
        fill={`url(#${patternId})`}
        height={EXTENT_M}
        width={EXTENT_M}
        x={-EXTENT_M / 2}
        y={-EXTENT_M / 2}
      />
    </>
  );
}
