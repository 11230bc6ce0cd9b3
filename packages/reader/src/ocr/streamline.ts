import proto, { type onnx as Onnx } from 'onnx-proto';

const { onnx } = proto;
const { FLOAT, INT } = onnx.AttributeProto.AttributeType;

/** How the models spell a learned scale and shift, and a hard swish followed by another. */
const AFFINE = ['Mul', 'Add'];
const HARD_SWISH = ['Add', 'Clip', 'Mul', 'Div', ...AFFINE];

/**
 * Rewrites the backbone's element-wise steps as equal operations that the runtime can fuse
 * or keep in its blocked layout. As exported, they take about as long as the convolutions.
 */
export function streamlineModel(bytes: Uint8Array): Uint8Array {
  const model = onnx.ModelProto.decode(bytes);
  const graph = model.graph as Onnx.GraphProto;
  const all = graph.node as Onnx.NodeProto[];
  const constants = new Map(
    all
      .filter(node => node.opType === 'Constant')
      .map(node => [node.output[0], node.attribute[0]?.t])
  );
  const steps = all.filter(node => node.opType !== 'Constant');
  const nodes: Onnx.INodeProto[] = all.filter(node => node.opType === 'Constant');

  const findConstant = (node?: Onnx.NodeProto): Onnx.ITensorProto | undefined =>
    node?.input.map(name => constants.get(name)).find(Boolean) ?? undefined;
  const readScalar = (node?: Onnx.NodeProto): number => {
    const tensor = findConstant(node);
    return tensor?.floatData?.[0] ?? Buffer.from(tensor?.rawData ?? []).readFloatLE();
  };
  const fill = (dims: [number, ...number[]], value: number): string => {
    const name = `filled_${graph.initializer.length}`;
    graph.initializer.push({
      name,
      dims,
      dataType: onnx.TensorProto.DataType.FLOAT,
      floatData: Array<number>(dims[0]).fill(value),
    });
    return name;
  };
  const add = (
    opType: string,
    input: string[],
    attribute: Onnx.IAttributeProto[] = [],
    output = `fused_${nodes.length}`
  ): string => {
    nodes.push({ opType, input, attribute, output: [output] });
    return output;
  };
  const addAffine = (
    input: string,
    channels: number,
    [multiply, shift]: Onnx.NodeProto[]
  ): string =>
    add(
      'BatchNormalization',
      [
        input,
        ...[readScalar(multiply), readScalar(shift), 0, 1].map(value => fill([channels], value)),
      ],
      [{ name: 'epsilon', type: FLOAT, f: 0 }],
      shift?.output[0]
    );
  const take = (pattern: string[]): Onnx.NodeProto[] | null =>
    pattern.every((opType, index) => steps[index]?.opType === opType)
      ? steps.splice(0, pattern.length)
      : null;

  for (let step = steps.shift(); step; step = steps.shift()) {
    nodes.push(step);
    const affine = step.opType === 'Conv' ? take(AFFINE) : null;
    if (!affine) continue;
    const channels = Number(findConstant(step)?.dims?.[0]);
    const scaled = addAffine(step.output[0] ?? '', channels, affine);
    const swish = take(HARD_SWISH);
    if (!swish) continue;
    // The convolution changes nothing; it is there for the sigmoid to be fused into.
    const copy = add(
      'Conv',
      [scaled, fill([channels, 1, 1, 1], 1)],
      [{ name: 'group', type: INT, i: channels }]
    );
    const gate = add('HardSigmoid', [copy], [{ name: 'alpha', type: FLOAT, f: 1 / 6 }]);
    addAffine(add('Mul', [scaled, gate]), channels, swish.slice(-AFFINE.length));
  }
  graph.node = nodes;
  return onnx.ModelProto.encode(model).finish();
}
