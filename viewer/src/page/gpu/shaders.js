import { LOOKS_WIDTH } from '../Looks.js';
import { RIBBON_STEPS_PER_METRE } from '../scene/ribbons.js';
import { TAG } from '../scene/tag.js';

const header = (defines) =>
  `#version 300 es\n${defines.map((name) => `#define ${name}\n`).join('')}precision highp float;\n`;

const VARYINGS = (way) => `
${way} vec3 vColor;
#ifdef MESH
${way} vec4 vSurface;
#endif
#ifdef CUT
${way} float vBeyond;
#endif
`;

const MEMBER_VERTEX = `
layout(location = 0) in vec3 position;
layout(location = 1) in uint tag;
#ifdef RIBBON
layout(location = 2) in ivec3 acrossSteps;
layout(location = 3) in ivec3 throughSteps;
#endif
uniform mat4 matrix;
uniform sampler2D looks;
uniform float layer;
uniform vec3 eye;
uniform vec3 target;
uniform float thinnest; // the pixels that a member's main part covers at least
uniform float pixel; // its size at one metre's depth
uniform vec3 haze; // the depth where it starts, its gain a metre, its limit
uniform vec3 backdrop;
uniform vec4 wash; // a colour, and how much of it replaces the member's own
uniform vec4 ink; // brightness, how far it applies, how far the light does, and pixels towards the eye
uniform vec4 plane;
${VARYINGS('out')}
void main() {
  int member = int(tag & ${2 ** TAG.widthShift - 1}u);
  vec4 look = texelFetch(looks, ivec2(member & ${LOOKS_WIDTH - 1}, member >> ${Math.log2(LOOKS_WIDTH)}), 0);
  vec3 point = position;
#ifdef RIBBON
  // Turn the quad to the eye, and give it the width that the part's cross-section has from there.
  vec3 across = vec3(acrossSteps), through = vec3(throughSteps), sight = position - eye;
  float least = float(tag >> ${TAG.mainShift}) * .51 * thinnest * pixel * length(sight);
  vec3 outward = normalize(cross(across, through));
  sight = normalize(sight);
  vec3 side = normalize(cross(outward, sight) + across * 1e-8);
  mat3 ways = mat3(side * (gl_VertexID % 2 == 0 ? -1. : 1.), cross(sight, side), -sight);
  vec3 reach = (abs(across * ways) + abs(through * ways)) / ${RIBBON_STEPS_PER_METRE}.;
  point += ways * max(reach * vec3(1., 1., .7), vec3(least, least, 0.));
#endif
  // Not a polygon offset, which software renderers apply to lines at random.
  point += (eye - position) * pixel * ink.w;
  vec4 clip = matrix * vec4(point, 1.);
  float depth = max(clip.w, .01);

  // Facets a pixel wide would only shimmer, so a part that thin takes one tone, by the way it runs.
  float pixels = exp2(float((tag >> ${TAG.widthShift}) & 255u) / 8.) * .001 / (depth * pixel);
  float along = float((tag >> ${TAG.axisShift}) & 3u);
  float tone = .98 - .11 * along;
  float hazy = clamp((depth - haze.x) * haze.y, 0., haze.z);
  vec3 color = mix(look.rgb, wash.rgb, wash.a);
#ifdef MESH
  float relief = clamp((pixels - 3.) / 6., 0., 1.) * (1. - .75 * wash.a) * ink.z;
  tone = mix(tone, .9, relief);
  vSurface = vec4(position - target, relief * (1. - hazy));
  tone = mix(tone, ink.x, clamp((pixels - 6.) / 14., 0., 1.) * ink.y);
#endif
  vColor = mix(color * mix(tone, 1., .7 * wash.a), backdrop, hazy);
#ifdef CUT
  vBeyond = dot(plane, vec4(position, 1.));
#endif
  gl_Position = abs(look.a * 255. - layer) < .5 ? clip : vec4(2., 2., 2., 1.);
}`;

const MEMBER_FRAGMENT = `
uniform vec3 light;
${VARYINGS('in')}
out vec4 fragment;
void main() {
  vec3 color = vColor;
#ifdef MESH
  // A line has no normal, and no relief either.
  vec3 normal = cross(dFdx(vSurface.xyz), dFdy(vSurface.xyz));
  float facing = dot(normal, light) * inversesqrt(dot(normal, normal) + 1e-30);
  color *= 1. + vSurface.w * (facing * .44 - .16);
#endif
#ifdef CUT
  if (vBeyond > 0.) discard;
#endif
  fragment = vec4(color, 1.);
}`;

// Each segment is a quad, widened on the screen, so the outline is as thick at any distance.
const OUTLINE_VERTEX = `
layout(location = 0) in vec3 position;
layout(location = 1) in vec4 other; // the far end, and the side of the line
uniform mat4 matrix;
uniform vec2 reach; // half the outline's width, in clip units
uniform vec3 color;
uniform vec4 plane;
${VARYINGS('out')}
vec4 inFront(vec4 end, vec4 from) {
  float a = end.z + end.w, b = from.z + from.w;
  return a < 0. && b > 0. ? mix(end, from, a / (a - b)) : end;
}
void main() {
  vec4 a = matrix * vec4(position, 1.), b = matrix * vec4(other.xyz, 1.);
  vec4 here = inFront(a, b), there = inFront(b, a);
  vec2 run = (here.xy / here.w - there.xy / there.w) / reach;
  run = length(run) > 1e-4 ? normalize(run) : vec2(gl_VertexID % 4 < 2 ? 1. : -1., 0.);
  here.xy += (run * .7 + vec2(-run.y, run.x) * other.w) * reach * here.w;
  vColor = color;
#ifdef CUT
  vBeyond = dot(plane, vec4(position, 1.));
#endif
  gl_Position = vec4(here.xy, 0., here.w);
}`;

/** Vertex and fragment source. Discarding slows every pixel, so only a section's programs do it. */
export function shaderSources(kind, cut) {
  const start = header([kind.toUpperCase(), ...(cut ? ['CUT'] : [])]);
  return [start + (kind === 'outline' ? OUTLINE_VERTEX : MEMBER_VERTEX), start + MEMBER_FRAGMENT];
}
