import { createTestLimb, createTestPart } from '../createTestPart';

const BODY = createTestPart();
const HEAD = createTestLimb('head', 'head', [-1, 8, -4]);
const TAIL = [
    createTestLimb('tail', 'tail', [-1, 0, 4]),
    createTestLimb('tail_tip', 'tail', [-1, 0, 6], { parentId: 'tail' }),
];

function createPair(name, type, z, overrides = {}) {
    return [
        createTestLimb(`${name}_right`, type, [-12, 0, z], overrides),
        createTestLimb(`${name}_left`, type, [4, 0, z], overrides),
    ];
}

export const TEST_BODIES = {
    biped: [BODY, HEAD, ...createPair('arm', 'arm', 0), ...createPair('leg', 'leg', 0)],
    dragon: [
        BODY,
        HEAD,
        ...TAIL,
        ...createPair('front_leg', 'leg', -4),
        ...createPair('back_leg', 'leg', 2),
        ...createPair('wing', 'wing', 0),
    ],
    spider: [BODY, ...createPair('leg', 'leg', 0, { size: [8, 2, 2] })],
    slime: [BODY],
    ghost: [BODY, HEAD, ...createPair('arm', 'arm', 0)],
    snake: [BODY, HEAD, ...TAIL],
    fish: [BODY, ...TAIL, ...createPair('fin', 'wing', 0)],
};
